import { allUnits, CATEGORIES, convert } from '.';

// Each unit by its definition, as "amount id = amount id". A decimal that never ends is written as a ratio.
const DEFINITIONS = `
  1000 mm = 1 m; 100 cm = 1 m; 10 dm = 1 m; 1 km = 1000 m; 1000 um = 1 mm; 1000 nm = 1 um; 10 angstrom = 1 nm
  1 in = 25.4 mm; 1 ft = 12 in; 1 yd = 3 ft; 1 mi = 5280 ft; 1 nmi = 1852 m; 1000 thou = 1 in; 3 hand = 1 ft
  1 ftm = 2 yd; 4 rod = 1 chain; 1 chain = 22 yd; 8 furlong = 1 mi; 12 point = 1 pica; 72 pica = 1 ft
  1 au = 149597870.7 km; 1 ly = 9460730472580.8 km
  100 mm2 = 1 cm2; 100 cm2 = 1 dm2; 100 dm2 = 1 m2; 100 m2 = 1 are; 100 are = 1 ha; 100 ha = 1 km2
  1 in2 = 645.16 mm2; 1 ft2 = 144 in2; 1 yd2 = 9 ft2; 1 ac = 43560 ft2; 1 mi2 = 640 ac
  1000 uL = 1 mL; 10 mL = 1 cL; 10 cL = 1 dL; 10 dL = 1 L; 100 L = 1 hL; 1000 L = 1 m3; 1 cm3 = 1 mL
  1000 mm3 = 1 cm3; 1 dm3 = 1 L; 1 in3 = 16.387064 mL; 1 ft3 = 1728 in3; 1 yd3 = 27 ft3; 12 bdft = 1 ft3
  3 tsp-us = 1 tbsp-us; 2 tbsp-us = 1 floz-us; 8 floz-us = 1 cup-us; 2 cup-us = 1 pt-us; 2 pt-us = 1 qt-us
  4 qt-us = 1 gal-us; 1 gal-us = 3.785411784 L; 1 bbl = 9702 in3; 1 bu-us = 35.23907016688 L
  20 floz-uk = 1 pt-uk; 2 cup-uk = 1 pt-uk; 1 pt-uk = 568.26125 mL; 1 qt-uk = 2 pt-uk; 1 gal-uk = 4 qt-uk
  1 bu-uk = 64 pt-uk; 1 tsp-metric = 5 mL; 1 dsp-metric = 10 mL; 1 tbsp-metric = 15 mL; 4 cup-metric = 1 L
  1 cord = 128 ft3; 1 acft = 1233.48183754752 m3
  1000 ug = 1 mg; 1000 mg = 1 g; 1000 g = 1 kg; 1000 kg = 1 t; 1 lb = 453.59237 g; 16 oz = 1 lb; 1 st = 14 lb
  1 cwt-us = 100 lb; 1 cwt-uk = 8 st; 1 ton-us = 20 cwt-us; 1 ton-uk = 20 cwt-uk; 5 ct = 1 g
  1 gr = 64.79891 mg; 20 dwt = 1 ozt; 1 ozt = 31.1034768 g
  100 degC = 212 degF; -40 degC = -40 degF; 273.16 K = 0.01 degC; 491.67 degR = 32 degF
  36 km/h = 10 m/s; 1 mph = 1.609344 km/h; 88 ft/s = 60 mph; 1 kn = 1.852 km/h; 10 mm/s = 1 cm/s
  100 cm/s = 1 m/s; 1 km/s = 3600 km/h; 60 m/min = 1 m/s; 12 in/s = 1 ft/s; 60 ft/min = 1 ft/s
  1000 ns = 1 us; 1000 us = 1 ms; 1000 ms = 1 s; 60 s = 1 min; 60 min = 1 h; 24 h = 1 d; 7 d = 1 wk
  2 wk = 1 fortnight; 12 mo = 1 yr; 4 yr = 1461 d; 10 yr = 1 decade; 10 decade = 1 century
  100 Pa = 1 hPa; 10 hPa = 1 kPa; 1000 kPa = 1 MPa; 1 bar = 100 kPa; 1000 mbar = 1 bar; 1 atm = 1013.25 hPa
  760 Torr = 1 atm; 1 mmHg = 133.322387415 Pa; 1 inHg = 25.4 mmHg; 1 cmH2O = 98.0665 Pa; 1 mH2O = 100 cmH2O
  1 inH2O = 2.54 cmH2O; 1 kgf/cm2 = 10 mH2O; 1 psi = 4.4482216152605/0.00064516 Pa; 144 psf = 1 psi
  1 ksi = 1000 psi
  1000 J = 1 kJ; 1000 kJ = 1 MJ; 1000 MJ = 1 GJ; 1000 Wh = 1 kWh; 1 kWh = 3.6 MJ; 1 MWh = 3.6 GJ
  1 cal = 4.184 J; 1 kcal = 1000 cal; 1.8 BTU = 1899.100534716 J; 1 thm-us = 105.4804 MJ
  1 thm-uk = 105.505585257348 MJ; 1 ftlbf = 1.3558179483314004 J; 1e19 eV = 1.602176634 J
  1000 mW = 1 W; 1000 W = 1 kW; 1000 kW = 1 MW; 1000 MW = 1 GW; 1 hp = 745.69987158227022 W
  1 PS = 735.49875 W; 3600 BTU/h = 1055.05585262 W; 3600 kcal/h = 4.184 kW; 1 TR = 12000 BTU/h
  5 L/100km = 20 km/L; 1 mi/L = 1.609344 km/L; 1 mi/L = 3.785411784 mpg-us; 1 mi/L = 4.54609 mpg-uk
  180 deg = 3.141592653589793 rad; 60 arcmin = 1 deg; 60 arcsec = 1 arcmin; 1000 mrad = 1 rad
  100 gon = 90 deg; 1 turn = 400 gon
  100 Ncm = 1 Nm; 1000 Nm = 1 kNm; 1 lbfft = 1.3558179483314004 Nm; 12 lbfin = 1 lbfft; 16 ozfin = 1 lbfin
  1 kgfm = 9.80665 Nm; 100 kgfcm = 1 kgfm
  10 N = 1 daN; 1000 N = 1 kN; 1000 gf = 1 kgf; 1 kgf = 9.80665 N; 16 ozf = 1 lbf; 1 lbf = 4.4482216152605 N
  1 kip = 1000 lbf; 100000 dyn = 1 N
  1 L/s = 60 L/min; 1 L/min = 60 L/h; 1000 mL/min = 1 L/min; 1 m3/s = 1000 L/s; 1 m3/h = 1000 L/h
  1 gpm-us = 3.785411784 L/min; 60 gph-us = 1 gpm-us; 1 gpm-uk = 4.54609 L/min; 60 gph-uk = 1 gpm-uk
  1 ft3/s = 28.316846592 L/s; 60 ft3/min = 1 ft3/s
  1000 kg/m3 = 1 g/cm3; 1 g/mL = 1 g/cm3; 1000 mg/L = 1 g/L; 1 g/L = 1 kg/m3; 1 kg/L = 1 g/mL; 1 t/m3 = 1 kg/L
  1 lb/in3 = 453.59237/16.387064 g/cm3; 1728 lb/ft3 = 1 lb/in3; 27 lb/yd3 = 1 lb/ft3
  231 lb/gal-us = 1 lb/in3; 1 lb/gal-uk = 453.59237/4.54609 g/L
  1000 B = 1 kB; 1000 kB = 1 MB; 1000 MB = 1 GB; 1000 GB = 1 TB; 1000 TB = 1 PB; 1024 B = 1 KiB
  1024 KiB = 1 MiB; 1024 MiB = 1 GiB; 1024 GiB = 1 TiB; 8 bit = 1 B; 8 kbit = 1 kB; 8 Mbit = 1 MB
  8 Gbit = 1 GB; 8 Tbit = 1 TB; 8 Pbit = 1 PB
  1000 bit/s = 1 kbit/s; 1000 kbit/s = 1 Mbit/s; 1000 Mbit/s = 1 Gbit/s; 1 B/s = 8 bit/s; 1 kB/s = 8 kbit/s
  1 MB/s = 8 Mbit/s; 1 GB/s = 8 Gbit/s; 1 KiB/s = 1024 B/s; 1 MiB/s = 1024 KiB/s
  1000 Hz = 1 kHz; 1000 kHz = 1 MHz; 1000 MHz = 1 GHz; 3000 rpm = 50 Hz; 120 bpm = 2 Hz
  1 ft/s2 = 0.3048 m/s2; 1 g0 = 9.80665 m/s2; 3.6 km/h/s = 1 m/s2; 15 mph/s = 22 ft/s2
  1000 lx = 1 klx; 1 lx = 0.09290304 fc
  1000 nT = 1 uT; 1000 uT = 1 mT; 1000 mT = 1 T; 1 G = 100 uT; 1000 mG = 1 G
`
  .trim()
  .split(/\s*[;\n]\s*/);

function sides(definition) {
  const [amount, from, , ratio, to] = definition.split(' ');
  const [top, bottom = 1] = ratio.split('/').map(Number);
  return { amount: Number(amount), from, expected: top / bottom, to };
}

test('every definition holds', () => {
  const broken = DEFINITIONS.filter((definition) => {
    const { amount, from, expected, to } = sides(definition);
    return !(Math.abs(convert(amount, from, to) / expected - 1) < 1e-13);
  });
  expect(broken).toEqual([]);
});

test('a chain of definitions ties every unit to the first of its category', () => {
  const known = new Set(CATEGORIES.map(({ rows }) => rows[0][0]));
  const links = DEFINITIONS.map(sides);
  // A set's loop also visits what is added on the way.
  known.forEach((id) => {
    for (const { from, to } of links) if (id === from || id === to) known.add(from).add(to);
  });
  expect(
    allUnits()
      .map(({ id }) => id)
      .filter((id) => !known.has(id)),
  ).toEqual([]);
});
