export const organisations = {
  choose: "Choose a business",
  signedInAs: "Signed in as {{email}}",
  switch: "Switch business",
  switchFrom: "{{organisation}}, {{location}}. Switch business",
  active: "Active",
  create: "New business",
  join: "Join with an invite code",
  loadFailed: "Your businesses didn’t load",
  businessTypes: {
    grooming: "Grooming",
    boarding: "Boarding",
    breeder: "Breeder",
    clinic: "Vet clinic",
    physio: "Physio",
    freelance_vet: "Freelance vet",
  },
  inviteExpired: "Expired {{date}}",
  leaving: {
    appointmentsStay: "They stay on the calendar for your team to move.",
    unsentChanges_one: "1 change hasn’t synced. It may be lost if you leave now.",
    unsentChanges_other: "{{count}} changes haven’t synced. They may be lost if you leave now.",
  },
  revoked: {
    title: "You no longer have access to {{name}}",
    message_zero: "Its data has been removed from this device.",
    message_one: "Its data has been removed from this device, with 1 change that hadn’t synced.",
    message_other:
      "Its data has been removed from this device, with {{count}} changes that hadn’t synced.",
  },
};
