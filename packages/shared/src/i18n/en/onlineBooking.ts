export const onlineBooking = {
  link: "Booking link",
  linkCopied: "Link copied",
  turnedOff: "Online booking is off",
};
