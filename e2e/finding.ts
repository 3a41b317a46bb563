import type {Page} from '@playwright/test';
import {button} from './fixtures';
import {choosePlace} from './posting';

/** The day on which `world.postTrip` leaves unless told otherwise, at 10 AM Eastern. */
export const TRIP_DAY = /^Thu, Feb 4/;

export const rideCards = (page: Page) => page.getByTestId('ride-card').filter({visible: true});

export const dayChip = (page: Page, name: RegExp) =>
  page.getByRole('radiogroup', {name: 'Nearby days'}).getByRole('radio', {name});

/** Searches from Find's form, then moves to the day of the trips. */
export async function searchFor(page: Page, from: string, to: string, day = TRIP_DAY) {
  await choosePlace(page, 'From', from);
  await choosePlace(page, 'To', to);
  await dayChip(page, day).click();
}

export async function changeSearch(page: Page, change: () => Promise<unknown>) {
  await button(page, /^Change search:/).click();
  await change();
  await button(page, 'Show rides').click();
}
