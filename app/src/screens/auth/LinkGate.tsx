import type {MailedLink} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {Fragment, type ReactNode} from 'react';
import {toApiError} from '../../api';
import {useLinkQuery} from '../../api/accounts';
import {QueryState, Screen, SkeletonCards} from '../../components';
import {useFragmentToken} from '../../device/useFragmentToken';
import {useChecking} from '../../hooks/useChecking';
import {DeadLink} from './DeadLink';

export interface LiveLink {
  token: string;
  email: string;
}

interface Props {
  kind: MailedLink['kind'];
  /** From the route's params. */
  token?: string;
  children: (link: LiveLink) => ReactNode;
}

/** Shows its form only once the server has said that the mailed link still works. */
export function LinkGate({kind, token: param, children}: Props) {
  const inFragment = useFragmentToken();
  const token = param ?? inFragment;
  const query = useLinkQuery(token ? {kind, token} : skipToken);
  // A link that was just spent here reads as dead until its lost answer has been checked.
  const checking = useChecking({name: kind === 'verify' ? 'verify' : 'resetPassword'});
  const refused = query.error !== undefined && toApiError(query.error).status === 422;
  if (!token || (refused && !checking)) return <DeadLink kind={kind} />;
  if (query.currentData) {
    return <Fragment key={token}>{children({token, email: query.currentData.email})}</Fragment>;
  }
  return (
    <Screen title="">
      <QueryState query={query} skeleton={<SkeletonCards count={1} />} />
    </Screen>
  );
}
