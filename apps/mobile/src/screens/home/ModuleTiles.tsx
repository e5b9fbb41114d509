import type { Home } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup, Section, Tile, TileGrid } from '../../components';
import { getVisibleTiles, MODULE_TILES, SETUP_TILES, type ModuleTile } from '../../constants/modules';
import { useFormat } from '../../hooks';
import type { RootNavigation } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { useAttendanceState } from '../attendance/hooks/useAttendanceState';

/** The tiles need only the stored user, so they show before `home` arrives and while offline. */
export function ModuleTiles({ home }: { home: Home | undefined }) {
  const navigation = useNavigation<RootNavigation>();
  const user = useCurrentUser();
  const format = useFormat();
  const attendance = useAttendanceState(home?.attendance);

  function listVisibleTiles(tiles: readonly ModuleTile[]) {
    return getVisibleTiles(tiles, user).map(({ title, icon, accent, description, getCaption, open }) => ({
      title,
      icon,
      accent,
      caption: (home && getCaption?.(home, format, attendance)) ?? description,
      onPress: () => open(navigation),
    }));
  }

  return (
    <>
      <Section title="Your modules">
        <TileGrid>
          {listVisibleTiles(MODULE_TILES).map((tile) => (
            <Tile key={tile.title} {...tile} />
          ))}
        </TileGrid>
      </Section>
      <RowGroup>
        {listVisibleTiles(SETUP_TILES).map(({ caption, ...row }) => (
          <Row key={row.title} subtitle={caption} {...row} />
        ))}
      </RowGroup>
    </>
  );
}
