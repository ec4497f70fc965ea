/** Packages that ship only ES modules or source, which Babel must compile for Jest. */
module.exports = [
  '@rnmapbox',
  '@shopify/flash-list',
  '@exodus/bytes',
  'betterknown',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'flatbush',
  'flatqueue',
  'htmlparser2',
  'lucide-react-native',
  'saxen',
  'uuid',
];
