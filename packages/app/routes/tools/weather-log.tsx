export { WeatherLogScreen as default } from '../../src/features/tools/weather/WeatherLogScreen';
