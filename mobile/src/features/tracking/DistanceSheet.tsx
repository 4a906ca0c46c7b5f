import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { FormSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';

import { distanceFormSchema } from './distanceFormSchema';
import { formatKilometers } from './trackLabels';
import { putTrackSession } from './trackRecords';

interface DistanceSheetProps extends OccurrenceScreenProps {
  /** The length of the recorded route; 0 without one. */
  routeDistanceM: number;
  onClose: () => void;
}

export function DistanceSheet({ occurrence, routeDistanceM, onClose }: DistanceSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const session = getData(records, 'trackSession', occurrence.key);
  const routeDistance = formatKilometers(routeDistanceM, formatter);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(distanceFormSchema),
    defaultValues: {
      distanceKm: session?.isDistanceManual ? formatter.formatNumber(session.distanceM / 1000, 3) : '',
    },
  });

  const saveDistance = handleSubmit(({ distanceKm }) => {
    const distanceM = distanceKm === null ? routeDistanceM : Math.round(distanceKm * 1000);
    dispatch(
      commitChanges([
        putTrackSession(records, occurrence, { distanceM, isDistanceManual: distanceKm !== null }),
      ]),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t('tracking.distance')}
      isDirty={formState.isDirty}
      onSave={saveDistance}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="distanceKm"
        label={t('tracking.distanceField')}
        placeholder={routeDistance}
        keyboardType="decimal-pad"
        autoFocus
        onSubmitEditing={saveDistance}
      />
      <Text variant="caption" color="textSecondary">
        {routeDistanceM > 0
          ? t('tracking.routeDistanceHint', { distance: routeDistance })
          : t('tracking.distanceHint')}
      </Text>
    </FormSheet>
  );
}
