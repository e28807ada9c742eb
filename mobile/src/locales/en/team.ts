export const team = {
  recordTypes: {
    invitation: 'Invitation',
    sessionAnswer: 'Answer to a session',
    attendance: 'Attendance',
    program: 'Program',
    enrollment: 'Enrolment',
    reachedMilestone: 'Reached milestone',
    feedback: 'Feedback',
    feedbackReceipt: 'Feedback marked as read',
  },
};
