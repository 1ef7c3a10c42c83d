families: [metals]
classes:
  - id: chromic-acid
    label: acide chromique
    links:
      RG-10: acide chromique
      RG-10bis: acide chromique
      RG-10ter: acide chromique
      RA-34: acide chromique
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: alkali-chromates
    label: chromates et bichromates alcalins
    links:
      RG-10: chromates et bichromates alcalins
      RG-10bis: chromates et bichromates alcalins
      RG-10ter: chromates et bichromates alcalins
      RA-34: chromates et bichromates alcalins
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: alkaline-earth-chromates
    label: chromates alcalinoterreux
    links: { RG-10ter: chromates et bichromates alcalins ou alcalinoterreux }
  - id: zinc-chromates
    label: chromates de zinc
    links:
      RG-10: chromate de zinc
      RG-10ter: chromate de zinc
      RA-34: chromate de zinc
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
  - id: chromium-sulfates
    label: sulfates de chrome
    links:
      RG-10: sulfate de chrome
      RA-34: sulfate de chrome
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
entries:
  - name: chrome hexavalent
    cas: { 18540-29-9: sandre }
    synonyms:
      [chrome VI, chrome 6, Cr VI, Cr6, composés du chrome VI, hexavalent chromium, chromium VI]
    links:
      RG-10: l'acide chromique, les chromates et bichromates alcalins
      RG-10bis: l'acide chromique, les chromates et bichromates alcalins
      RG-10ter: l'acide chromique et les chromates et bichromates alcalins ou alcalinoterreux
      RA-34: l'acide chromique, les chromates et bichromates alcalins
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - name: sels de chrome
    synonyms: [chromium salts]
    classes: [alkali-chromates, chromium-sulfates]
  - name: acide chromique
    cas: { 7738-94-5: canada }
    synonyms: [bain de chromage, mélange sulfochromique, acide sulfochromique, chromic acid]
    classes: [chromic-acid]
  - name: trioxyde de chrome
    cas: { 1333-82-0: clp }
    synonyms: [anhydride chromique, oxyde de chrome VI, CrO3, chromium trioxide]
    classes: [chromic-acid]
  - name: acide dichromique
    cas: { 13530-68-2: tsca }
    synonyms: [dichromic acid]
    classes: [chromic-acid]
  - name: chromates alcalins
    synonyms: [chromates, bichromates, dichromates, bichromates alcalins]
    classes: [alkali-chromates]
  - name: dichromate de potassium
    cas: { 7778-50-9: clp }
    synonyms: [bichromate de potassium, bichromate de potasse, K2Cr2O7, potassium dichromate]
    classes: [alkali-chromates]
  - name: dichromate de sodium
    cas: { 10588-01-9: clp, 7789-12-0: pubchem }
    synonyms:
      [bichromate de sodium, bichromate de soude, dichromate de sodium dihydraté, sodium dichromate]
    classes: [alkali-chromates]
  - name: dichromate d'ammonium
    cas: { 7789-09-5: clp }
    synonyms: [bichromate d'ammonium, ammonium dichromate]
    classes: [alkali-chromates]
  - name: chromate de potassium
    cas: { 7789-00-6: clp }
    synonyms: [potassium chromate]
    classes: [alkali-chromates]
  - name: chromate de sodium
    cas: { 7775-11-3: clp, 10034-82-9: pubchem, 13517-17-4: pubchem }
    synonyms: [sodium chromate]
    classes: [alkali-chromates]
  - name: chromate d'ammonium
    cas: { 7788-98-9: tsca }
    synonyms: [ammonium chromate]
    classes: [alkali-chromates]
  - name: chromate de lithium
    cas: { 14307-35-8: tsca, 7789-01-7: pubchem }
    synonyms: [lithium chromate]
    classes: [alkali-chromates]
  - name: chromate de césium
    cas: { 13454-78-9: tsca }
    synonyms: [cesium chromate]
    classes: [alkali-chromates]
  - name: chromate de calcium
    cas: { 13765-19-0: clp }
    synonyms: [calcium chromate]
    classes: [alkaline-earth-chromates]
  - name: dichromate de calcium
    cas: { 14307-33-6: tsca }
    synonyms: [bichromate de calcium, calcium dichromate]
    classes: [alkaline-earth-chromates]
  - name: chromate de strontium
    cas: { 7789-06-2: clp }
    synonyms: [jaune de strontium, strontium chromate]
    classes: [alkaline-earth-chromates]
  - name: chromate de baryum
    cas: { 10294-40-3: clp }
    synonyms: [jaune de baryum, barium chromate]
    classes: [alkaline-earth-chromates]
  - name: chromate de magnésium
    cas: { 13423-61-5: tsca }
    synonyms: [magnesium chromate]
    classes: [alkaline-earth-chromates]
  - name: chromate de zinc
    cas: { 13530-65-9: tsca, 37300-23-5: tsca }
    synonyms: [jaune de zinc, Pigment Yellow 36, zinc chromate]
    classes: [zinc-chromates]
  - name: chromate de zinc et de potassium
    cas: { 11103-86-9: tsca, 12433-50-0: tsca }
    synonyms: [hydroxyoctaoxodizincatedichromate de potassium, zinc potassium chromate]
    classes: [zinc-chromates]
  - name: dichromate de zinc
    cas: { 14018-95-2: tsca }
    synonyms: [bichromate de zinc, zinc dichromate]
    classes: [zinc-chromates]
  - name: sulfate de chrome
    cas: { 10101-53-8: tsca, 13520-66-6: pubchem }
    synonyms: [sulfate chromique, sulfate de chrome III, chromium sulfate]
    classes: [chromium-sulfates]
  - name: sulfate basique de chrome
    cas: { 12336-95-7: tsca }
    synonyms: [hydroxysulfate de chrome, basic chromium sulfate]
    classes: [chromium-sulfates]
  - name: sulfate de chrome et de potassium
    cas: { 10141-00-1: tsca, 7788-99-0: pubchem }
    synonyms: [alun de chrome, chrome alum]
    classes: [chromium-sulfates]
