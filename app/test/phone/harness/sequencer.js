const {default: Sequencer} = require('@jest/test-sequencer');

const isRelease = ({path}) => path.endsWith('release.journey.ts');

/** One release bundle starts first, since it takes longest. The other waits, to share its work. */
module.exports = class extends Sequencer {
  sort(tests) {
    const [first, ...others] = tests.filter(isRelease);
    const journeys = super.sort(tests.filter(test => !isRelease(test)));
    journeys.splice(Math.ceil(journeys.length * 0.75), 0, ...others);
    return first ? [first, ...journeys] : journeys;
  }
};
