/** How much of a long test to run: all of it under `npm run stress`, else a slice. */
export const amount = ({ slice, full }) => (process.env.STRESS ? full : slice);
