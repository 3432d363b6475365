export type RecognitionServices = object;
