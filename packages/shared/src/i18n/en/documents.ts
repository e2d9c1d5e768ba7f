export const documents = {
  send: "Send",
  sendDocument: "Send a document",
  document: "Document",
  share: "Share PDF",
  shareHint: "Print, save or send it with another app",
  email: {
    action: "Email to owner",
    confirmTitle: "Email it to {{name}}?",
    noAddress: "First add an email address for {{name}}",
    queued: "Sending to {{email}}",
    queuedOffline: "It will be emailed once you’re back online",
  },
  record: {
    title: "Record",
    description:
      "Details, vaccinations, parasite treatments, weights and any pedigree. No notes or alerts.",
  },
  history: {
    title: "Full history",
    description:
      "The record with its medicines, signed visit reports and session dates. No session notes, drafts or alerts.",
  },
  certificate: {
    title: "Vaccinations",
    description: "A vaccination certificate in your name, with each batch and due date.",
  },
  diary: {
    title: "Diary",
    description: "Every entry of this stay, with its photos. No care notes.",
  },
  reportDescription: "The report as it was signed, with its photos.",
  letterhead: {
    hint: "Shown on your PDFs, emails and booking page.",
    phone: "Phone",
    email: "Email",
    emailHint: "Clients’ replies go to this address.",
    footer: "Footer line",
    footerHint: "For example, your out-of-hours number or company registration.",
  },
  logo: {
    title: "Logo",
    add: "Add logo",
    change: "Change logo",
    remove: "Remove",
    saved: "Logo saved",
    removed: "Logo removed",
  },
  credentials: {
    title: "Credentials",
    empty: "Printed after your name when you sign",
    hint: "Your degree or licence number, such as DVM or MRCVS 1234567. Reports that you sign for {{business}} from now on print it after your name.",
  },
  errors: {
    client_has_no_email: "The owner has no email address. Add one, then try again.",
    recipient_changed: "The animal has a new owner, so nothing was sent. Open it to send again.",
    document_not_signed: "The report isn’t signed, so nothing was sent. Sign it, then try again.",
    document_too_large: "This document is too large to email. Use Share PDF instead.",
  },
};
