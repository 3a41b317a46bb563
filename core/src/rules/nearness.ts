/** The farthest by road that a match's stop lies from the place asked for. */
export const NEAR_MILES = 20;
/** On a ride that gets the rider close, one of the two stops may lie this far. */
export const CLOSE_MILES = 60;
