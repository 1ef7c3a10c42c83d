families: [metals]
classes:
  - id: beryllium-compounds
    label: béryllium et ses composés
    links: { RG-33: Travaux exposant au béryllium et à ses composés }
entries:
  - name: béryllium
    cas: { 7440-41-7: clp }
    synonyms: [glucinium, sels de béryllium, poussières de béryllium]
    classes: [beryllium-compounds, skin-sensitisers]
  - name: alliages de béryllium
    synonyms: [cuprobéryllium, cuivre au béryllium, bronze au béryllium, beryllium copper]
    classes: [beryllium-compounds]
    links: { RG-33: 'béryllium, de ses alliages' }
  - name: oxyde de béryllium
    cas: { 1304-56-9: clp }
    synonyms: [glucine, beryllium oxide]
    classes: [beryllium-compounds, skin-sensitisers]
  - name: hydroxyde de béryllium
    cas: { 13327-32-7: tsca }
    synonyms: [beryllium hydroxide]
    classes: [beryllium-compounds]
  - name: chlorure de béryllium
    cas: { 7787-47-5: canada }
    synonyms: [beryllium chloride]
    classes: [beryllium-compounds]
  - name: fluorure de béryllium
    cas: { 7787-49-7: tsca }
    synonyms: [beryllium fluoride]
    classes: [beryllium-compounds, inorganic-fluorides]
  - name: sulfate de béryllium
    cas: { 13510-49-1: tsca }
    synonyms: [beryllium sulfate]
    classes: [beryllium-compounds]
  - name: nitrate de béryllium
    cas: { 13597-99-4: tsca, 7787-55-5: pubchem }
    synonyms: [beryllium nitrate]
    classes: [beryllium-compounds]
  - name: carbonate de béryllium
    cas: { 13106-47-3: tsca }
    synonyms: [beryllium carbonate]
    classes: [beryllium-compounds]
  - name: béryl
    cas: { 1302-52-9: tsca }
    synonyms: [minerai de béryllium]
    classes: [beryllium-compounds]
    links: { RG-33: minerai de béryllium (béryl) }
  - name: bertrandite
    cas: { 12161-82-9: tsca }
    classes: [beryllium-compounds]
