import {MAX_VIAS, placeName, withVia, type Place} from '@carpool/core';
import {Fragment, useState} from 'react';
import {Card, Divider, Icon, IconButton, MenuRow, Row, Titled} from '../../../components';
import {PlacePicker} from '../../../components/places/PlacePicker';
import {placeLabel} from '../../../format/places';
import {t} from '../../../i18n';
import {makeStyles} from '../../../theme';

interface Props {
  origin: Place;
  dest: Place;
  vias: Place[];
  onChange: (vias: Place[]) => void;
}

export function ViaPlaces({origin, dest, vias, onChange}: Props) {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  return (
    <Card padded={false}>
      {vias.map((place, index) => (
        <Fragment key={place.id}>
          <Row gap="md" style={styles.row}>
            <Icon name="map-marker-outline" size={22} color="brand" />
            <Titled variant="name" title={placeLabel(place)} detail={t('drive.route.viaStop')} />
            <IconButton
              icon="close"
              label={t('drive.route.removeVia', {place: placeName(place)})}
              onPress={() => onChange(vias.filter(other => other !== place))}
            />
          </Row>
          {index < MAX_VIAS - 1 && <Divider />}
        </Fragment>
      ))}
      {vias.length < MAX_VIAS && (
        <MenuRow
          icon="map-marker-plus-outline"
          label={t('drive.route.addVia')}
          detail={vias.length === 0 ? t('drive.route.addViaDetail') : undefined}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <PlacePicker
          title={t('drive.route.viaTitle')}
          onPick={place => onChange(withVia(origin, dest, vias, place))}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm},
}));
