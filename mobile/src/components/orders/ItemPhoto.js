import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '../../constants/theme';
import { Photo } from '../Photo';

export function ItemPhoto({ item }) {
  return <Photo uri={item.imageUrl} style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { width: SIZES.control, height: SIZES.control, borderRadius: RADII.input },
});
