export { WeatherScreen as default } from '../../src/features/tools/weather/WeatherScreen';
