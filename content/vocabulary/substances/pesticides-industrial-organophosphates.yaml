families: [other-chemicals]
classes:
  - id: phosphate-esters
    label: phosphates d'alcoyle ou d'aryle
    links:
      RG-34: phosphates, pyrophosphates et thiophosphates d'alcoyle, d'aryle ou d'alcoylaryle
      RA-11: phosphates, pyrophosphates et thiophosphates d'alcoyle, d'aryle ou d'alcoylaryle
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
    classes: [phosphate-esters]
  - name: phosphate de tributyle
    cas: { 126-73-8: sandre }
    synonyms: [tributylphosphate, TBP]
    classes: [phosphate-esters]
  - name: phosphate de triphényle
    cas: { 115-86-6: sandre }
    synonyms: [triphénylphosphate]
    classes: [phosphate-esters]
  - name: phosphate de trixylyle
    cas: { 25155-23-1: clp }
    synonyms: [trixylyl phosphate]
    classes: [phosphate-esters]
