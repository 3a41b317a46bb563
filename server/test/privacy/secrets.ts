import type {Scene} from './scene';

export interface Secret {
  what: string;
  value: string;
  /** The one student who may be sent it, if any. */
  ownerId?: string;
}

/** Every private value now in the database, and the tokens and codes that aren't stored. */
export async function gatherSecrets({world, people}: Scene): Promise<Secret[]> {
  const {db, secrets: vault} = world.services;
  const secrets: Secret[] = [];
  const add = (values: Record<string, string | null>, ownerId?: string) => {
    for (const [what, value] of Object.entries(values)) {
      if (value) secrets.push({what, value, ownerId});
    }
  };

  for (const user of await db.selectFrom('users').selectAll().execute()) {
    const {email, dob, passwordHash, payoutAccountId, pushToken} = user;
    if (user.deletedAt) continue;
    add({email, dob}, user.id);
    add({passwordHash, payoutAccountId, pushToken});
  }
  for (const booking of await db.selectFrom('bookings').selectAll().execute()) {
    const {pickupCodeHash, sealedPickupCode, paymentIntentId} = booking;
    add({pickupCode: sealedPickupCode && vault.unseal(sealedPickupCode)}, booking.riderId);
    add({pickupCodeHash, sealedPickupCode, paymentIntentId});
  }
  for (const {plate, ownerId} of await db.selectFrom('cars').selectAll().execute())
    add({plate}, ownerId);
  for (const {carPlate, driverId} of await db.selectFrom('trips').selectAll().execute())
    add({plate: carPlate}, driverId);
  const seated = await db
    .selectFrom('bookings')
    .innerJoin('trips', 'trips.id', 'tripId')
    .select(['carPlate', 'riderId'])
    .where('bookings.status', 'in', ['held', 'boarded', 'completed'])
    .execute();
  for (const {carPlate: plate, riderId} of seated) add({plate}, riderId);
  for (const row of await db.selectFrom('sessions').select('tokenHash').execute()) add(row);
  for (const row of await db.selectFrom('payouts').select('providerRef').execute()) add(row);
  for (const {sealedCardRef} of await db.selectFrom('bookingCards').selectAll().execute()) {
    add({sealedCardRef, cardRef: vault.unseal(sealedCardRef)});
  }
  for (const {token} of Object.values(people)) add({token});
  return secrets;
}

/** Six digits can turn up by chance inside an id or a coordinate, so a code counts only alone. */
const appears = ({what, value}: Secret, text: string) =>
  what === 'pickupCode'
    ? new RegExp(`(?<![\\w.-])${value}(?![\\w-])`).test(text)
    : text.includes(value);

export function leaksIn(text: string, secrets: Secret[], readerId: string): string[] {
  // Two students can share a birthday.
  const own = new Set(secrets.filter(({ownerId}) => ownerId === readerId).map(({value}) => value));
  const leaked = secrets.filter(secret => !own.has(secret.value) && appears(secret, text));
  return [...new Set(leaked.map(({what}) => what))];
}
