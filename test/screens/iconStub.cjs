// Replaces each Lucide icon, whose SVG elements would be a third of a rendered screen.
module.exports = function IconStub() {
  return null;
};
