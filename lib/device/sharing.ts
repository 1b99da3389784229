/** The only ways in which anything leaves the app. Each rejects if it fails; cancelling is no failure. */
export type Sharing = {
  copy: (text: string) => Promise<void>;
  shareText: (text: string, title: string) => Promise<void>;
  sharePicture: (uri: string) => Promise<void>;
};
