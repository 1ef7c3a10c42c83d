families: [other-chemicals]
entries:
  - name: phosphate de tricrésyle
    cas: { 1330-78-5: tsca, 78-30-8: sandre }
    synonyms:
      [
        tricrésylphosphate,
        phosphate de tritolyle,
        phosphate de tri-o-crésyle,
        TOCP,
        tricresyl phosphate,
      ]
    classes: [anticholinesterase-organophosphates]
  - name: phosphate de tributyle
    cas: { 126-73-8: sandre }
    synonyms: [tributylphosphate, TBP]
    classes: [anticholinesterase-organophosphates]
  - name: phosphate de triphényle
    cas: { 115-86-6: sandre }
    synonyms: [triphénylphosphate]
    classes: [anticholinesterase-organophosphates]
  - name: phosphate de trixylyle
    cas: { 25155-23-1: clp }
    synonyms: [trixylyl phosphate]
    classes: [anticholinesterase-organophosphates]
