export const support = {
  title: "Support",
  description: "Chat with a person",
};
