import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { addSource, removeSource } from '../sourceActions';
import { buildClubSource, getColorToken, selectSource } from '../sourceRecords';
import type { Club } from '../types';

interface ClubRowProps {
  club: Club;
  title: string;
  description?: string;
}

/** A tap follows the club, or stops following it. */
export function ClubRow({ club, title, description }: ClubRowProps) {
  const dispatch = useAppDispatch();
  const newSource = buildClubSource(club);
  const followedSource = useAppSelector((state) => selectSource(state, newSource.id));
  const isFollowed = followedSource !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFollowed}
      onPress={() => dispatch(isFollowed ? removeSource(newSource.id) : addSource(newSource))}
    >
      <ListRow
        leading={
          <IconTile
            icon="football"
            color={isFollowed ? getColorToken(followedSource.color) : 'textSecondary'}
          />
        }
        title={title}
        description={description}
        trailing={
          <Icon name={isFollowed ? 'checkmark-circle' : 'add-circle-outline'} size={28} color="primary" />
        }
      />
    </Touchable>
  );
}
