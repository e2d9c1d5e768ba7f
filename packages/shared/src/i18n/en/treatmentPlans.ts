export const treatmentPlans = {};
