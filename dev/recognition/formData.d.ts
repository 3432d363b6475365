// The preview checks the app against the DOM's types, which lack React Native's file reference.
interface FormData {
  append(name: string, value: Blob | { uri: string; name: string; type: string }): void;
}
