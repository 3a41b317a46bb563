import {formatPrice, MAX_PRICE_CENTS, MIN_PRICE_CENTS, parsePrice, stepPrice} from '@carpool/core';
import {useEffect, useState} from 'react';
import {useHaptics} from '../../../hooks';
import {t} from '../../../i18n';

/** "2" on the way to "25" is not a mistake yet. */
const TYPING_PAUSE_MS = 800;

export const priceText = (cents: number) => formatPrice(cents).replace('$', '');

/** `fallbackCents` is where steps and the slider start from while the text is no number. */
export function usePriceControl(
  text: string,
  onChange: (text: string) => void,
  fallbackCents = MIN_PRICE_CENTS,
) {
  const haptic = useHaptics();
  const {cents, problem, nearestCents} = parsePrice(text);
  const [typing, setTyping] = useState(false);
  const [limitReason, setLimitReason] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setTyping(false), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function stopAt(limit: number) {
    const reason = t(limit === MIN_PRICE_CENTS ? 'drive.price.atMin' : 'drive.price.atMax', {
      price: formatPrice(limit),
    });
    haptic('warning');
    setLimitReason(reason);
  }

  function set(next: number) {
    if (next === cents) return;
    onChange(priceText(next));
    if (next === MIN_PRICE_CENTS || next === MAX_PRICE_CENTS) return stopAt(next);
    haptic('selection');
    setLimitReason(undefined);
  }

  const position = cents ?? nearestCents ?? fallbackCents;

  function step(direction: 1 | -1) {
    const next = cents === undefined ? position : stepPrice(cents, direction);
    if (next === cents) stopAt(next);
    else set(next);
  }

  function type(typed: string) {
    setTyping(true);
    setLimitReason(undefined);
    onChange(typed);
  }

  function finishTyping() {
    setTyping(false);
    if (cents !== undefined && text !== priceText(cents)) onChange(priceText(cents));
  }

  return {
    cents,
    nearestCents,
    position,
    problem: typing ? undefined : problem,
    limitReason: cents === MIN_PRICE_CENTS || cents === MAX_PRICE_CENTS ? limitReason : undefined,
    set,
    step,
    type,
    finishTyping,
  };
}
