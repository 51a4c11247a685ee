const getReportId = ({ params }) => params?.reportId;

export const REPORT_ROUTES = [
  {
    name: 'NewReport',
    path: 'new-report',
    getId: getReportId,
    getComponent: () => require('../../screens/reports/NewReportScreen').NewReportScreen,
  },
  {
    name: 'ReportConfirmation',
    getComponent: () =>
      require('../../screens/reports/ReportConfirmationScreen').ReportConfirmationScreen,
  },
  {
    name: 'ReportDetail',
    path: 'reports/:reportId',
    getId: getReportId,
    getComponent: () => require('../../screens/reports/ReportDetailScreen').ReportDetailScreen,
  },
];
