// Metro adds an imported style sheet to the web build.
declare module '*.css';
