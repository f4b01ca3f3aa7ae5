import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { teamApi } from './teamApi';

/** A tab stays mounted while sales go on, so its figures are read again each time it is shown. */
export const useRefreshOnReturn = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  useEffect(() => {
    let away = false;
    const stops = [
      navigation.addListener('blur', () => {
        away = true;
      }),
      navigation.addListener(
        'focus',
        () => away && dispatch(teamApi.util.invalidateTags(['Team'])),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, dispatch]);
};
