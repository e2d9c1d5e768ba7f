export const validation = {
  checkFields: "Check the marked fields.",
  date: "Choose a date.",
  email: "Enter an email address, like name@example.com.",
  laterVisit: {
    title: "This visit is on {{date}}",
    message: "That day hasn’t come yet. Check that this is the right visit.",
    markDone: "Mark done anyway",
    sign: "Continue to sign",
  },
  outsideStay: {
    before: "The stay begins on {{date}}.",
    after: "The stay ended on {{date}}.",
  },
  passwordTooLong: "That password is too long.",
  passwordTooShort: "Use at least {{minLength}} characters.",
  past: {
    appointment: "This time is in the past",
    stay: "This stay starts in the past",
    message: "Check the date. You can still save it.",
  },
  positiveNumber: "Enter a number above 0, up to {{maximum}}.",
  required: "Fill this in.",
  time: "Choose a time.",
  tooLong: "Use at most {{maxLength}} characters.",
  treatmentNameTaken: "You already have a treatment with this name.",
  unsupportedCharacter: "This text has a character that can’t be saved. Type it in again.",
  poundsAndOunces: "Enter a weight from 0.1 oz to {{maximum}} lb.",
  weightTooLow: "Enter at least 0.001 kg, which is 1 g.",
  errors: {
    date_before_birth: "This date is before the birth date.",
    future_date: "This date is in the future. Choose today or an earlier one.",
  },
};
