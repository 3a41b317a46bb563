import {
  boardingSplit,
  CODE_LOCK,
  codeEntrySchema,
  formatMoney,
  MAX_WRONG_CODES,
  MINUTE,
  tripWindows,
  type Booking,
} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {useEnterCodeMutation} from '../../../api/bookings';
import {Banner, Button, CodeBoxes, Sheet, showToast, Text, useSheet} from '../../../components';
import {formatTime} from '../../../format/time';
import {useHaptics} from '../../../hooks';
import {t} from '../../../i18n';
import {formatDeadline} from '../deadline';
import {otherName} from '../RatingPrompt';

export function CodeEntry({booking, now}: {booking: Booking; now: Date}) {
  const {trip, codeLockedUntil} = booking;
  const {codeOpensAt} = tripWindows(new Date(trip.departAt));
  if (now < codeOpensAt) {
    const when = formatDeadline(codeOpensAt, trip);
    return <Banner icon="clock-outline" message={t('booking.driver.codeOpens', {when})} />;
  }
  if (codeLockedUntil && now < new Date(codeLockedUntil)) {
    return (
      <Banner
        tone="danger"
        icon="lock-outline"
        title={t('booking.driver.locked')}
        message={t('booking.driver.lockedDetail', {
          tries: MAX_WRONG_CODES,
          minutes: CODE_LOCK / MINUTE,
          time: formatTime(codeLockedUntil, trip.origin.timeZone),
        })}
      />
    );
  }
  return <CodeForm booking={booking} />;
}

function CodeForm({booking}: {booking: Booking}) {
  const haptic = useHaptics();
  const [enterCode, {isLoading}] = useEnterCodeMutation();
  const sheet = useSheet();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<{inCode?: string; other?: string}>({});
  const name = otherName(booking);
  const share = formatMoney(boardingSplit(booking.fareCents).driverShareCents);

  async function send(typed: string) {
    if (isLoading) return;
    const parsed = codeEntrySchema.safeParse({code: typed});
    setProblem({inCode: parsed.error?.issues[0]?.message});
    if (!parsed.success) return;
    const {error} = await enterCode({id: booking.id, ...parsed.data});
    haptic(error ? 'error' : 'success');
    if (!error) {
      sheet.onClose();
      showToast(t('booking.driver.boarded', {name}));
      return;
    }
    const refusal = toApiError(error);
    const wrong = refusal.code === 'wrong_code';
    // Sending a wrong code again would only spend another try.
    if (wrong) setCode('');
    const inCode = wrong ? refusal.message : refusal.fields.code;
    setProblem(inCode ? {inCode} : {other: refusal.message});
  }

  return (
    <>
      <Button compact icon="dialpad" label={t('booking.driver.enterCode')} onPress={sheet.open} />
      <Sheet {...sheet} title={t('booking.driver.codeTitle', {name})}>
        <Text color="muted">{t('booking.driver.codeHelp', {name, share})}</Text>
        <CodeBoxes
          label={t('booking.driver.codeLabel')}
          value={code}
          error={problem.inCode}
          onChange={digits => {
            setCode(digits);
            setProblem({});
          }}
          onComplete={send}
        />
        <Banner tone="danger" message={problem.other} />
        <Button
          label={t('booking.driver.confirmCode')}
          loading={isLoading}
          onPress={() => send(code)}
        />
      </Sheet>
    </>
  );
}
