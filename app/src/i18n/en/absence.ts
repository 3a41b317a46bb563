export const absence = {
  claim: {
    button: "{{name}} didn't come",
    title: "Say that {{name}} didn't come?",
    message:
      'We tell {{name}}, who has 48 hours to dispute it. Otherwise it shows on their profile for a year. No money changes.',
    confirm: "They didn't come",
  },
  dispute: {
    button: 'Dispute this',
    title: 'Dispute this?',
    message:
      'Do so if you were there. We tell {{name}}, and the people who run Carpool look into it.',
    confirm: 'Dispute',
  },
  claimant: {
    title: "You said {{name}} didn't come",
    open: '{{name}} can dispute it until {{by}}.',
    counts: 'It shows on their profile for a year.',
    disputed:
      "{{name}} disputes it, so it isn't on their profile. The people who run Carpool have it as a report.",
    seconded:
      '{{name}} disputes it, but another rider says the same, so it shows on their profile.',
  },
  absent: {
    title: "{{name}} says you didn't come",
    open: 'If that is wrong, dispute it by {{by}}. Otherwise it shows on your profile for a year.',
    counts: 'It shows on your profile for a year.',
    disputed:
      "You disputed it, so it isn't on your profile. The people who run Carpool have it as a report.",
    seconded: 'You disputed it, but two riders say so, so it shows on your profile for a year.',
  },
} as const;
