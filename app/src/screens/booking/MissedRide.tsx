import {tripWindows, type Absence, type Booking} from '@carpool/core';
import {useAbsenceMutation} from '../../api/safety';
import {Banner, ConfirmButton} from '../../components';
import {t} from '../../i18n';
import {formatDeadline} from './deadline';
import {otherName} from './RatingPrompt';

type Props = {booking: Booking; now: Date};

function standingOf({disputed, counts, disputeBy}: Absence, now: Date) {
  if (disputed) return counts ? 'seconded' : 'disputed';
  return counts || now >= new Date(disputeBy) ? 'counts' : 'open';
}

function stepOpenTo({absence, absenceOpensAt, role, trip}: Booking, now: Date) {
  if (absence) {
    const canDispute =
      absence.absent === role && !absence.disputed && now < new Date(absence.disputeBy);
    return canDispute ? 'dispute' : undefined;
  }
  const closesAt = tripWindows(new Date(trip.departAt)).absenceClosesAt;
  return absenceOpensAt && now >= new Date(absenceOpensAt) && now < closesAt ? 'claim' : undefined;
}

/** For either side of a booking: saying that the other didn't come, disputing it, and where it stands. */
export function MissedRide({booking, now}: Props) {
  const [send] = useAbsenceMutation();
  const {absence, role, pickup} = booking;
  const name = otherName(booking);
  const step = stepOpenTo(booking, now);
  const side = absence?.absent === role ? 'absent' : 'claimant';

  return (
    <>
      {absence && (
        <Banner
          tone={side === 'absent' ? 'warning' : 'info'}
          icon="account-clock-outline"
          title={t(`absence.${side}.title`, {name})}
          message={t(`absence.${side}.${standingOf(absence, now)}`, {
            name,
            by: formatDeadline(absence.disputeBy, {origin: pickup.place}),
          })}
        />
      )}
      {step && (
        <ConfirmButton
          key={step}
          button={{
            compact: true,
            variant: 'outline',
            icon: step === 'claim' ? 'account-clock-outline' : undefined,
            label: t(`absence.${step}.button`, {name}),
          }}
          tone="warning"
          icon="account-clock-outline"
          title={t(`absence.${step}.title`, {name})}
          message={t(`absence.${step}.message`, {name})}
          confirmLabel={t(`absence.${step}.confirm`)}
          onConfirm={() => send(booking.id).unwrap()}
        />
      )}
    </>
  );
}
