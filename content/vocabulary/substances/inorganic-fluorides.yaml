families: [other-chemicals]
classes:
  - id: inorganic-fluorides
    label: fluorures inorganiques
    links: { RG-32: Fabrication et manipulation des fluorures inorganiques }
entries:
  - name: fluor
    cas: { 7782-41-4: clp }
    synonyms: [difluor, fluorine]
    links: { RG-32: "le fluor, l'acide fluorhydrique et ses sels minéraux" }
  - name: acide fluorhydrique
    cas: { 7664-39-3: labour_code }
    synonyms: [fluorure d'hydrogène, HF, hydrofluoric acid, hydrogen fluoride]
    links: { RG-32: acide fluorhydrique }
  - name: fluorures
    cas: { 16984-48-8: canada }
    synonyms: [fluorures inorganiques, fluorures minéraux, ion fluorure, fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de sodium
    cas: { 7681-49-4: clp }
    synonyms: [NaF, sodium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de potassium
    cas: { 7789-23-3: clp }
    synonyms: [potassium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure d'ammonium
    cas: { 12125-01-8: clp }
    synonyms: [ammonium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de lithium
    cas: { 7789-24-4: tsca }
    synonyms: [lithium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de césium
    cas: { 13400-13-0: tsca }
    synonyms: [cesium fluoride]
    classes: [inorganic-fluorides]
  - name: bifluorure d'ammonium
    cas: { 1341-49-7: clp }
    synonyms: [hydrogénodifluorure d'ammonium, fluorure acide d'ammonium, ammonium bifluoride]
    classes: [inorganic-fluorides]
  - name: bifluorure de sodium
    cas: { 1333-83-1: clp }
    synonyms: [hydrogénodifluorure de sodium, sodium bifluoride]
    classes: [inorganic-fluorides]
  - name: bifluorure de potassium
    cas: { 7789-29-9: clp }
    synonyms: [hydrogénodifluorure de potassium, potassium bifluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de calcium
    cas: { 7789-75-5: tsca, 14542-23-5: tsca }
    synonyms: [spath fluor, fluorine, fluorite, calcium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de magnésium
    cas: { 7783-40-6: tsca }
    synonyms: [magnesium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de baryum
    cas: { 7787-32-8: tsca }
    synonyms: [barium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de strontium
    cas: { 7783-48-4: tsca }
    synonyms: [strontium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure d'aluminium
    cas: { 7784-18-1: tsca }
    synonyms: [trifluorure d'aluminium, aluminium fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure de zinc
    cas: { 7783-49-5: tsca }
    synonyms: [zinc fluoride]
    classes: [inorganic-fluorides]
  - name: fluorure stanneux
    cas: { 7783-47-3: tsca }
    synonyms: [fluorure d'étain, stannous fluoride]
    classes: [inorganic-fluorides]
  - name: cryolithe
    cas: { 15096-52-3: clp, 13775-53-6: clp }
    synonyms: [hexafluoroaluminate de trisodium, cryolite]
    classes: [inorganic-fluorides]
  - name: fluoroaluminate de potassium
    cas: { 60304-36-1: tsca, 14484-69-6: tsca, 13775-52-5: tsca }
    synonyms: [potassium fluoroaluminate]
    classes: [inorganic-fluorides]
  - name: acide hexafluorosilicique
    cas: { 16961-83-4: clp }
    synonyms: [acide fluosilicique, fluorosilicic acid]
    classes: [inorganic-fluorides]
  - name: hexafluorosilicate de sodium
    cas: { 16893-85-9: clp }
    synonyms: [fluosilicate de sodium, sodium fluorosilicate]
    classes: [inorganic-fluorides]
  - name: hexafluorosilicate de potassium
    cas: { 16871-90-2: clp }
    synonyms: [fluosilicate de potassium, potassium fluorosilicate]
    classes: [inorganic-fluorides]
  - name: hexafluorosilicate d'ammonium
    cas: { 16919-19-0: clp }
    synonyms: [fluosilicate d'ammonium, ammonium fluorosilicate]
    classes: [inorganic-fluorides]
  - name: hexafluorosilicate de magnésium
    cas: { 16949-65-8: clp }
    synonyms: [fluosilicate de magnésium, magnesium fluorosilicate]
    classes: [inorganic-fluorides]
  - name: hexafluorosilicate de zinc
    cas: { 16871-71-9: tsca }
    synonyms: [fluosilicate de zinc, zinc fluorosilicate]
    classes: [inorganic-fluorides]
  - name: hexafluorosilicate de baryum
    cas: { 17125-80-3: tsca }
    synonyms: [fluosilicate de baryum, barium fluorosilicate]
    classes: [inorganic-fluorides, pesticides]
  - name: acide tétrafluoroborique
    cas: { 16872-11-0: clp }
    synonyms: [acide fluoborique, fluoroboric acid]
    classes: [inorganic-fluorides]
  - name: tétrafluoroborate de sodium
    cas: { 13755-29-8: tsca }
    synonyms: [fluoborate de sodium, sodium tetrafluoroborate]
    classes: [inorganic-fluorides]
  - name: tétrafluoroborate de potassium
    cas: { 14075-53-7: tsca }
    synonyms: [fluoborate de potassium, potassium tetrafluoroborate]
    classes: [inorganic-fluorides]
  - name: tétrafluoroborate d'ammonium
    cas: { 13826-83-0: tsca }
    synonyms: [fluoborate d'ammonium, ammonium tetrafluoroborate]
    classes: [inorganic-fluorides]
  - name: acide hexafluorozirconique
    cas: { 12021-95-3: tsca }
    synonyms: [hexafluorozirconic acid]
    classes: [inorganic-fluorides]
  - name: hexafluorozirconate de potassium
    cas: { 16923-95-8: tsca }
    synonyms: [potassium hexafluorozirconate]
    classes: [inorganic-fluorides]
  - name: acide hexafluorotitanique
    cas: { 17439-11-1: tsca }
    synonyms: [hexafluorotitanic acid]
    classes: [inorganic-fluorides]
  - name: hexafluorotitanate de potassium
    cas: { 16919-27-0: tsca }
    synonyms: [potassium hexafluorotitanate]
    classes: [inorganic-fluorides]
  - name: hexafluorophosphate de lithium
    cas: { 21324-40-3: tsca }
    synonyms: [LiPF6, lithium hexafluorophosphate]
    classes: [inorganic-fluorides]
  - name: trifluorure de bore
    cas: { 7637-07-2: clp }
    synonyms: [BF3, boron trifluoride]
    classes: [inorganic-fluorides]
  - name: tétrafluorure de silicium
    cas: { 7783-61-1: tsca }
    synonyms: [SiF4, silicon tetrafluoride]
    classes: [inorganic-fluorides]
  - name: hexafluorure de tungstène
    cas: { 7783-82-6: tsca }
    synonyms: [WF6, tungsten hexafluoride]
    classes: [inorganic-fluorides]
