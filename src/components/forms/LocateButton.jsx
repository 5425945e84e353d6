import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useFindNearestCity } from '../../api/cities';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';

function roundCoordinate(degrees) {
  return Math.round(degrees * 100) / 100;
}

/** "Use my location": fills the form's `city`, `lat` and `lng`. */
export function LocateButton() {
  const { t } = useTranslation();
  const form = useForm();
  const { location } = useServices();
  const findNearestCity = useFindNearestCity();

  async function fillLocation() {
    const position = await location.getCoordinates().catch(() => {
      throw new Error(t('city.unavailable'));
    });
    if (!position) {
      throw new Error(t('city.refused'));
    }
    const lat = roundCoordinate(position.latitude);
    const lng = roundCoordinate(position.longitude);
    const city = await findNearestCity.mutateAsync({ lat, lng });
    form.batch(() => {
      form.change('city', city.name);
      form.change('lat', lat);
      form.change('lng', lng);
    });
  }

  const locate = useMutation({ mutationFn: fillLocation });

  return (
    <>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('city.useLocation')}
        isBusy={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.error && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={locate.error.message}
        />
      )}
    </>
  );
}
