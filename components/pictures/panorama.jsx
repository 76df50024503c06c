import { StyleSheet, View } from 'react-native';
import { colours, surfaces } from '../theme';
import { Circle, Path, Svg } from './svg';

const { amber, green, greenInk, navy, teal, white } = colours;

export function Panorama() {
  return (
    <View style={styles.frame}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 480 150" preserveAspectRatio="xMidYMax slice">
        <Circle cx={140} cy={44} r={17} fill={amber} />
        <Path d="M0 110L60 62L112 100L170 70L230 120L350 52L410 96L450 72L480 92V150H0Z" fill={teal} opacity={0.4} />
        <Path d="M120 150L200 78L216 88L262 32L400 150Z" fill={teal} />
        <Path d="M262 32L400 150H292L272 96Z" fill={navy} opacity={0.45} />
        <Path d="M262 32L292 58L277 55L268 68L257 55L241 58Z" fill={white} />
        <Path d="M261 34V10h2l19 6l-19 6V34Z" fill={navy} />
        <Path d="M0 128L96 100L200 136L380 108L480 130V150H0Z" fill={green} />
        <Path d="M0 150L150 128L290 146L420 130L480 140V150Z" fill={greenInk} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.tile, height: 150, padding: 0, overflow: 'hidden', backgroundColor: colours.sky },
});
