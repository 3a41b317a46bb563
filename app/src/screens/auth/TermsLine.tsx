import {Footnote, Row, Text, Touchable} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';

export function TermsLine({lead}: {lead: string}) {
  const navigation = useAppNavigation();
  return (
    <Row wrap gap="xs" justify="center">
      <Footnote>{lead}</Footnote>
      <Touchable role="link" onPress={() => navigation.navigate('Terms')}>
        <Text variant="metaStrong" color="link">
          {t('auth.welcome.terms')}
        </Text>
      </Touchable>
    </Row>
  );
}
