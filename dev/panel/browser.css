/* react-native-web paints a switch's thumb teal when it is on, whatever its thumbColor. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: #ffffff !important;
}
