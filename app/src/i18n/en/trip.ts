export const trip = {
  map: 'Map of the route from {{from}} to {{to}}',
  share: {
    action: 'Share this ride',
    message: 'Ride {{route}}, {{when}}, {{price}} a seat on Carpool',
    copied: 'Link copied',
    failed: "We couldn't share the link. Try again.",
  },
} as const;
