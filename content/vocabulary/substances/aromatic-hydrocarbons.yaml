families: [solvents, petroleum-coal]
classes:
  - id: liquid-hydrocarbons
    label: hydrocarbures liquides
    links:
      RG-84: hydrocarbures liquides aliphatiques ou cycliques saturés ou insaturés et leurs mélanges
      RA-48: hydrocarbures liquides aliphatiques ou cycliques saturés ou insaturés et leurs mélanges
entries:
  - name: benzène
    cas: { 71-43-2: labour_code }
    synonyms: [benzol]
    classes: [liquid-hydrocarbons]
    links:
      RG-4: Hémopathies provoquées par le benzène
      RA-19: Hémopathies provoquées par le benzène
      RG-4bis: 'provoquées par le benzène, le toluène, les xylènes'
      RA-19bis: 'provoquées par le benzène, le toluène, les xylènes'
  - name: toluène
    cas: { 108-88-3: labour_code }
    synonyms: [méthylbenzène, toluol]
    classes: [liquid-hydrocarbons]
    links: { RG-4bis: toluène, RA-19bis: toluène }
  - name: xylène
    cas: { 1330-20-7: labour_code }
    synonyms: [xylol]
    classes: [liquid-hydrocarbons]
    links: { RG-4bis: xylènes, RA-19bis: xylènes }
