// What Metro's web build exports for an asset.
declare module '*.jpg' {
  const image: { uri: string; width: number; height: number };
  export default image;
}

declare module '*.woff2' {
  const uri: string;
  export default uri;
}

declare module '*.css';
