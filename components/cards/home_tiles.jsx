import { faBook } from '@fortawesome/free-solid-svg-icons/faBook';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useNavigation } from '@react-navigation/native';
import { setDiaryQuery, showOnly } from '../../state/peak_filters';
import { useWording } from '../../state/use_wording';
import { TileCard, TileGrid } from './tile_card';

export function HomeTiles() {
  const { t } = useWording();
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen);
  function openAllPeaks() {
    showOnly({});
    navigation.navigate('Peaks');
  }
  function openWholeDiary() {
    setDiaryQuery('');
    navigation.navigate('Diary');
  }
  return (
    <>
      <TileGrid>
        <TileCard testID="open-peaks" icon={faMountain} label={t('tabs.peaks')} onPress={openAllPeaks} />
        <TileCard testID="open-map" icon={faMapLocationDot} label={t('tabs.map')} onPress={open('Map')} />
        <TileCard testID="open-diary" icon={faBook} label={t('tabs.diary')} onPress={openWholeDiary} />
        <TileCard testID="open-achievements" icon={faMedal} label={t('badges.title')} onPress={open('Achievements')} />
      </TileGrid>
      <TileCard
        testID="open-share-card"
        wide
        icon={faShareNodes}
        label={t('share.title')}
        onPress={open('ShareCard')}
      />
    </>
  );
}
