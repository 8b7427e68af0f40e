condition:
  ie_not_certified: Not marked as certified compostable?

note:
  ie_brown_bin: This is known as the brown bin. If you have none, ask your waste collector, who must offer one on the mainland.
  ie_recycling: Put things in clean, dry and loose, not in a bag. The bin's colour depends on your waste collector.
