import type { Home } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Section, Tile, TileGrid } from '../../components';
import { getVisibleTiles } from '../../constants/modules';
import { useFormat } from '../../hooks';
import type { RootNavigation } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';

/** The tiles need only the stored user, so they show before `home` arrives and while offline. */
export function ModuleTiles({ home }: { home: Home | undefined }) {
  const navigation = useNavigation<RootNavigation>();
  const user = useCurrentUser();
  const format = useFormat();
  return (
    <Section title="Your modules">
      <TileGrid>
        {getVisibleTiles(user).map(({ title, icon, accent, description, getCaption, open }) => (
          <Tile
            key={title}
            title={title}
            icon={icon}
            accent={accent}
            caption={(home && getCaption?.(home, format)) ?? description}
            onPress={() => open(navigation)}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
