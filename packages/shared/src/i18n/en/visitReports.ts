export const visitReports = {};
