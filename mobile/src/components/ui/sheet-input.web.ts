// The sheet's own input only serves to dodge a phone's keyboard, and throws in a browser.
export { TextInput as SheetInput } from 'react-native';
