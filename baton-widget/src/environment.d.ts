declare module '*.css' {
  const stylesheetText: string;
  export default stylesheetText;
}
