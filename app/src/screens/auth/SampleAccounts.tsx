import {firstName} from '@carpool/core';
import {toApiError} from '../../api';
import {useSampleAccountsQuery, useSampleSignInMutation} from '../../api/accounts';
import {Avatar, Banner, Card, Heading, Row, Stack, Text} from '../../components';
import {t} from '../../i18n';
import {signedIn} from '../../api/session';
import {useAppDispatch} from '../../store';
import {makeStyles, useLargeText} from '../../theme';

export function SampleAccounts() {
  const styles = useStyles();
  const stacked = useLargeText();
  const dispatch = useAppDispatch();
  const samples = useSampleAccountsQuery();
  const [signIn, signingIn] = useSampleSignInMutation();
  const error = signingIn.error ?? samples.error;

  async function enterAs(userId: string) {
    if (signingIn.isLoading) return;
    const {data} = await signIn({userId});
    if (data) await dispatch(signedIn(data));
  }

  return (
    <Stack gap="sm">
      <Heading variant="label">{t('auth.demo.samples')}</Heading>
      <Row wrap align="stretch">
        {samples.data?.accounts.map(({role, person}) => (
          <Card
            key={person.id}
            label={t('auth.demo.signInAs', {role: t(`auth.demo.roles.${role}`), name: person.name})}
            onPress={() => enterAs(person.id)}
            style={[styles.account, stacked && styles.wide]}>
            <Row>
              <Avatar name={person.name} photoUrl={person.photoUrl} size={36} />
              <Stack grow gap="none">
                <Text variant="name">{firstName(person.name)}</Text>
                <Text variant="caption">{t(`auth.demo.roles.${role}`)}</Text>
              </Stack>
            </Row>
          </Card>
        ))}
      </Row>
      <Banner tone="danger" message={error && toApiError(error).message} />
    </Stack>
  );
}

const useStyles = makeStyles(({space}) => ({
  account: {flexGrow: 1, flexBasis: 140, padding: space.md, paddingRight: space.xs},
  wide: {flexBasis: '100%'},
}));
