export const account = {
  title: "Your account",
  name: "Name",
  editName: "Edit name",
  nameHint: "Your team sees it on the calendar and in records.",
  nameSaved: "Name saved",
  changePassword: "Change password",
  changePasswordHint: "Signs out your other devices",
  changePasswordEffect: "Your other devices will be signed out.",
  currentPassword: "Current password",
  theme: {
    title: "Theme",
    light: "Light",
    dark: "Dark",
    system: "System",
  },
  deletion: {
    title: "Delete account",
    warningTitle: "This can’t be undone",
    warningMessage:
      "{{email}} will be signed out on every device, and the account will be deleted.",
    businesses: "Your businesses",
    loadFailed: "We couldn’t check your businesses",
    outcomes: {
      leave: "You leave the team. Its records stay, with your name in their history.",
      delete: "Deleted with your account: every client, animal, booking, report, photo and file.",
      blocked_one:
        "You’re the only owner, and 1 other person works here. Make them an owner, or revoke their access.",
      blocked_other:
        "You’re the only owner, and {{count}} other people work here. Make one of them an owner, or revoke their access.",
    },
    openStaff: "Open Staff",
    exportFirst: "Export everything first",
    blockedReason: "Your team needs another owner first.",
    passwordTitle: "Confirm that it’s you",
    confirmTitle: "Delete your account?",
    confirmMessage: "This can’t be undone.",
    confirmBusinesses: "All records of {{names}} will be deleted too. This can’t be undone.",
    confirm: "Delete for good",
    done: "Your account has been deleted",
  },
  errors: {
    deletion_effects_changed:
      "You’re now the only member of a business, so it would be deleted too. Check the list, then confirm again.",
    wrong_password: "That isn’t your password.",
  },
};
