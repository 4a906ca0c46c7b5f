/* react-native-web ignores thumbColor on a switch that is on and paints it teal; phones use thumbColor. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: #fff !important;
}
