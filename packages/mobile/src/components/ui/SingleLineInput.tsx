export { TextInput as SingleLineInput } from 'react-native';
