export { default } from '@react-native-vector-icons/material-design-icons/static';
