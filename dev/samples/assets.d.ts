// Metro turns each of these files into an asset's number.
declare module '*.pdf' {
  const asset: number;
  export default asset;
}
declare module '*.docx' {
  const asset: number;
  export default asset;
}
declare module '*.xlsx' {
  const asset: number;
  export default asset;
}
declare module '*.pptx' {
  const asset: number;
  export default asset;
}
declare module '*.jpg' {
  const asset: number;
  export default asset;
}
declare module '*.txt' {
  const asset: number;
  export default asset;
}
