import {useEffect, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {DiscardDialog, EmptyState, Screen} from '../../components';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {t} from '../../i18n';
import type {TabProps} from '../../routes/params';
import {PayoutAccountSheet} from '../payouts/PayoutAccountSheet';
import {PostWanted} from './post/PostWanted';
import {PriceStep} from './post/PriceStep';
import {ProblemScroll} from './post/ProblemScroll';
import {Progress} from './post/Progress';
import {Repost} from './post/Repost';
import {ReviewStep} from './post/ReviewStep';
import {RouteStep} from './post/RouteStep';
import {SeatsStep} from './post/SeatsStep';
import {StepButton} from './post/StepButton';
import {STEPS} from './post/steps';
import {usePosting} from './post/usePosting';

const BODIES = {route: RouteStep, seats: SeatsStep, price: PriceStep, review: ReviewStep};

export function DriveScreen({navigation, route: {params}}: TabProps<'Drive'>) {
  const posting = usePosting();
  const {draft, refused, edit, start} = posting;
  const {step} = draft;
  const {name} = STEPS[step] ?? STEPS[0];
  const Body = BODIES[name];
  const scroll = useRef<ScrollView>(null);
  const [restarting, setRestarting] = useState(false);
  const stepBack = step > 0 ? () => edit({step: step - 1}) : undefined;
  useHardwareBack(stepBack);
  useEffect(() => {
    scroll.current?.scrollTo({y: 0, animated: false});
  }, [step]);

  if (posting.checking) {
    return (
      <Screen title={t('drive.title')}>
        <EmptyState
          icon="timer-sand"
          title={t('drive.checking.title')}
          message={t('drive.checking.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('drive.title')}
      scrollRef={scroll}
      onBack={stepBack}
      action={
        draft.dest
          ? {icon: 'restart', label: t('drive.restart.action'), onPress: () => setRestarting(true)}
          : undefined
      }
      footer={
        <>
          <ErrorBanner error={refused} />
          <StepButton step={step} loading={posting.publishing} onPress={posting.advance} />
        </>
      }>
      <ProblemScroll scroll={scroll} refused={refused}>
        <Progress step={step} name={name} />
        <Body {...posting} />
      </ProblemScroll>
      <PayoutAccountSheet
        visible={posting.askingForBank}
        onClose={() => posting.setAskingForBank(false)}
      />
      <DiscardDialog
        visible={restarting}
        icon="restart"
        title={t('drive.restart.title')}
        message={t('drive.restart.message')}
        onCancel={() => setRestarting(false)}
        onConfirm={() => {
          setRestarting(false);
          start({});
        }}
      />
      {params?.fromTripId && (
        <Repost
          tripId={params.fromTripId}
          reverse={Boolean(params.reverse)}
          draft={draft}
          start={start}
          onDone={() => navigation.setParams({fromTripId: undefined, reverse: undefined})}
        />
      )}
      {params?.origin && params.dest && (
        <PostWanted
          origin={params.origin}
          dest={params.dest}
          date={params.date}
          draft={draft}
          start={start}
          onDone={() =>
            navigation.setParams({
              origin: undefined,
              dest: undefined,
              date: undefined,
              alert: undefined,
            })
          }
        />
      )}
    </Screen>
  );
}
