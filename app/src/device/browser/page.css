#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}
