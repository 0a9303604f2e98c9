import { createSlice } from "@reduxjs/toolkit";

/** Problem reports that have not reached the server, oldest first. Screenshots are in files. */
export const reportQueueSlice = createSlice({
  name: "reportQueue",
  initialState: [],
  reducers: {
    enqueueReport: (reports, { payload: report }) => [...reports, report],
    dequeueReport: (reports, { payload: reportId }) =>
      reports.filter((report) => report.reportId !== reportId),
  },
});

export const { enqueueReport, dequeueReport } = reportQueueSlice.actions;
