export const validation = {
  checkFields: "Check the marked fields.",
  date: "Choose a date.",
  email: "Enter an email address, like name@example.com.",
  passwordTooLong: "That password is too long.",
  passwordTooShort: "Use at least {{minLength}} characters.",
  positiveNumber: "Enter a number above 0, up to {{maximum}}.",
  required: "Fill this in.",
  time: "Choose a time.",
  tooLong: "Use at most {{maxLength}} characters.",
};
