import { useTranslation } from 'react-i18next';

import { DateTimeButton } from '@/components/form/DateTimeButton';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { selectProfile, updateProfile } from '@/features/settings/profile';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

const FIELDS = [
  { name: 'wakeTime', icon: 'sunny', color: 'reading' },
  { name: 'sleepTime', icon: 'moon', color: 'primary' },
] as const;

export function SleepTimesCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  return (
    <ListCard>
      {FIELDS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} color={color} />}
          title={t(`welcome.${name}`)}
          trailing={
            <DateTimeButton
              mode="time"
              label={t(`welcome.${name}`)}
              value={profile[name]}
              onChange={(time) => dispatch(updateProfile({ [name]: time }))}
            />
          }
        />
      ))}
    </ListCard>
  );
}
